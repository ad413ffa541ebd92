import {useSyncExternalStore} from 'react';

export const useSessionState = (session, field) =>
  useSyncExternalStore(session.subscribe, () => session.state()[field]);
