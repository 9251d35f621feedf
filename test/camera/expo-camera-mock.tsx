import { Component } from 'react';
import { View } from 'react-native';

export const Camera = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};

/** A class, as in expo-camera, so that a ref receives its instance. Tests fire its events. */
export class CameraView extends Component {
  render() {
    return <View testID="camera-view" {...this.props} />;
  }
}
