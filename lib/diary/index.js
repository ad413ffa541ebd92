export {default as DiaryScreen} from './DiaryScreen';
export {default as TodayScreen} from './TodayScreen';
