import { Platform } from 'react-native';

import { appState } from './appState';

/** One system permission. `status` is `undetermined`, `granted`, `denied` or `blocked` ("don't ask again"). */
export function createPermissionMock() {
  const permission = {
    status: 'undetermined',
    /** What the user taps if the system shows its dialog. */
    dialogAnswer: 'granted',
    dialogCount: 0,

    reset() {
      Object.assign(permission, { status: 'undetermined', dialogAnswer: 'granted', dialogCount: 0 });
    },

    /** Ends an "Allow once" grant. */
    expireGrant() {
      permission.status = Platform.OS === 'ios' ? 'undetermined' : 'expired';
    },

    async getResponse() {
      const { status } = permission;
      // Android reports an expired grant as it does a blocked one.
      return { granted: status === 'granted', canAskAgain: status !== 'blocked' && status !== 'expired' };
    },

    async request() {
      if (permission.status === 'granted') return permission.getResponse();

      // An Android request pauses the activity, even when no dialog appears.
      appState.setState(Platform.OS === 'android' ? 'background' : 'inactive');
      await new Promise((resolve) => setTimeout(resolve, 1));
      if (permission.status !== 'blocked') {
        permission.dialogCount++;
        const isFinalDenial = Platform.OS === 'ios' && permission.dialogAnswer === 'denied';
        permission.status = isFinalDenial ? 'blocked' : permission.dialogAnswer;
      }
      appState.setState('active');
      return permission.getResponse();
    },
  };
  return permission;
}
