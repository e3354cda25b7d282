import { View } from 'react-native';

import { createPermissionMock } from './permission';

export const cameraPermission = createPermissionMock();

export const expoCameraMock = {
  CameraView: (props) => <View testID="camera" {...props} />,
  Camera: {
    getCameraPermissionsAsync: cameraPermission.getResponse,
    requestCameraPermissionsAsync: cameraPermission.request,
  },
};
