import fc from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
fc.configureGlobal({seed: 20270106});
