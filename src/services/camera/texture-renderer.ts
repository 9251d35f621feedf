import type { Size } from '@/models/geometry';

/** Camera textures are mirrored and store their top row first, on both platforms. */
const VERTEX_SHADER_SOURCE = `
  attribute vec2 position;
  uniform float yDirection;
  varying vec2 texturePoint;

  void main() {
    texturePoint = vec2(1.0 - position.x, position.y);
    vec2 clipPoint = position * 2.0 - 1.0;
    gl_Position = vec4(clipPoint.x, clipPoint.y * yDirection, 0.0, 1.0);
  }
`;

/** Four bilinear samples average up to 16 texels, which suppresses aliasing and sensor noise. */
const FRAGMENT_SHADER_SOURCE = `
  precision highp float;
  uniform sampler2D cameraTexture;
  uniform vec2 sampleOffset;
  varying vec2 texturePoint;

  vec3 sampleColor(float xSign, float ySign) {
    return texture2D(cameraTexture, texturePoint + sampleOffset * vec2(xSign, ySign)).rgb;
  }

  void main() {
    vec3 sum = sampleColor(-1.0, -1.0) + sampleColor(1.0, -1.0)
      + sampleColor(-1.0, 1.0) + sampleColor(1.0, 1.0);
    gl_FragColor = vec4(sum / 4.0, 1.0);
  }
`;

const POSITION_ATTRIBUTE_INDEX = 0;
const UNIT_SQUARE_STRIP = new Float32Array([0, 0, 1, 0, 0, 1, 1, 1]);
/** Distance of each sample from the pixel centre along each axis, in target pixels. */
const SAMPLE_OFFSET_PX = 0.25;

type TextureRenderer = {
  /** Fills `framebuffer`, or the view when it is null, with the unmirrored camera image. */
  drawTexture(texture: WebGLTexture, framebuffer: WebGLFramebuffer | null, sizePx: Size): void;
};

function attachShader(
  gl: WebGLRenderingContext,
  program: WebGLProgram,
  type: GLenum,
  source: string,
) {
  const shader = gl.createShader(type);
  if (!shader) throw new Error(`createShader returned null for type ${type}`);
  gl.shaderSource(shader, source);
  gl.compileShader(shader);
  gl.attachShader(program, shader);
}

function createProgram(gl: WebGLRenderingContext): WebGLProgram {
  const program = gl.createProgram();
  attachShader(gl, program, gl.VERTEX_SHADER, VERTEX_SHADER_SOURCE);
  attachShader(gl, program, gl.FRAGMENT_SHADER, FRAGMENT_SHADER_SOURCE);
  gl.bindAttribLocation(program, POSITION_ATTRIBUTE_INDEX, 'position');
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`linkProgram failed: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

/** On iOS the texture is a different GL object every frame, so its parameters do not persist. */
function bindCameraTexture(gl: WebGLRenderingContext, texture: WebGLTexture) {
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.LINEAR);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
}

export function createTextureRenderer(gl: WebGLRenderingContext): TextureRenderer {
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
  gl.bufferData(gl.ARRAY_BUFFER, UNIT_SQUARE_STRIP, gl.STATIC_DRAW);
  gl.enableVertexAttribArray(POSITION_ATTRIBUTE_INDEX);
  gl.vertexAttribPointer(POSITION_ATTRIBUTE_INDEX, 2, gl.FLOAT, false, 0, 0);

  const program = createProgram(gl);
  const yDirectionLocation = gl.getUniformLocation(program, 'yDirection');
  const sampleOffsetLocation = gl.getUniformLocation(program, 'sampleOffset');

  return {
    drawTexture(texture, framebuffer, { width, height }) {
      gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
      gl.viewport(0, 0, width, height);
      // biome-ignore lint/correctness/useHookAtTopLevel: useProgram is a WebGL method, not a hook
      gl.useProgram(program);
      // readPixels returns row 0 first, whereas a view displays row 0 at the bottom.
      gl.uniform1f(yDirectionLocation, framebuffer ? 1 : -1);
      gl.uniform2f(sampleOffsetLocation, SAMPLE_OFFSET_PX / width, SAMPLE_OFFSET_PX / height);
      bindCameraTexture(gl, texture);
      gl.drawArrays(gl.TRIANGLE_STRIP, 0, UNIT_SQUARE_STRIP.length / 2);
    },
  };
}
