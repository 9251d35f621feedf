import { Component } from 'react';
import { View } from 'react-native';

export const nativeGlModule = {
  createCameraTextureAsync: jest.fn(),
  destroyObjectAsync: jest.fn(),
};

/** Follows expo-gl's `GLView`. Tests fire its native `surfaceCreate` event with a context. */
export class GLView extends Component {
  hasSurface = false;

  handleSurfaceCreate = (gl) => {
    this.hasSurface = true;
    this.props.onContextCreate(gl);
  };

  async createCameraTextureAsync(cameraView) {
    if (!this.hasSurface) throw new Error('The GLView has no surface');
    const { exglObjId } = await nativeGlModule.createCameraTextureAsync(cameraView);
    return { id: exglObjId };
  }

  async destroyObjectAsync(glObject) {
    return nativeGlModule.destroyObjectAsync(glObject.id);
  }

  render() {
    return <View testID="gl-view" {...this.props} onSurfaceCreate={this.handleSurfaceCreate} />;
  }
}

/** Returns a context whose frames all differ. Any other method is a `jest.fn` made on first use. */
export function createGlContextMock() {
  let frameCount = 0;
  const methods = {
    createShader: jest.fn(() => ({ id: 1 })),
    createFramebuffer: jest.fn(() => ({ id: 2 })),
    getProgramParameter: jest.fn(() => true),
    readPixels: jest.fn((...parameters) => {
      frameCount += 1;
      parameters.at(-1).fill(100 + (frameCount % 2));
    }),
  };

  return new Proxy(methods, {
    get(target, name) {
      target[name] ??= jest.fn();
      return target[name];
    },
  });
}
