import { createFrameReader } from '@/services/camera/frame-reader';
import { createTextureRenderer } from '@/services/camera/texture-renderer';

/* Runs in the page. A picture is a grid of CSS colours, in rows from the top. */

/** Stores `picture` as a phone's camera texture does: mirrored, with its top row first. */
function createCameraTexture(gl, picture, { width, height }) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.setTransform(-width / picture[0].length, 0, 0, height / picture.length, width, 0);
  for (const [rowIndex, row] of picture.entries()) {
    for (const [columnIndex, color] of row.entries()) {
      context.fillStyle = color;
      context.fillRect(columnIndex, rowIndex, 1, 1);
    }
  }

  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, context.canvas);
  return texture;
}

function summarizeImage({ width, height, data }) {
  const getColor = (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 3)];
  return {
    size: { width, height },
    centerColor: getColor(width / 2, height / 2),
    cornerColors: {
      topLeft: getColor(0, 0),
      topRight: getColor(width - 1, 0),
      bottomLeft: getColor(0, height - 1),
      bottomRight: getColor(width - 1, height - 1),
    },
  };
}

export function readPicture({ picture, textureSize }) {
  const gl = new OffscreenCanvas(1, 1).getContext('webgl');
  const reader = createFrameReader(gl);
  return summarizeImage(reader.readFrame(createCameraTexture(gl, picture, textureSize)));
}

export function readEmptyTexture() {
  const gl = new OffscreenCanvas(1, 1).getContext('webgl');
  return summarizeImage(createFrameReader(gl).readFrame(gl.createTexture()));
}

/** Draws the preview and reads a frame in one context, as on Android. */
export function drawAndReadPicture({ picture, textureSize }) {
  const viewSize = { width: 600, height: 800 };
  const gl = new OffscreenCanvas(viewSize.width, viewSize.height).getContext('webgl');
  const reader = createFrameReader(gl);
  const previewRenderer = createTextureRenderer(gl);
  const texture = createCameraTexture(gl, picture, textureSize);

  previewRenderer.drawTexture(texture, null, viewSize);
  const frame = reader.readFrame(texture);

  const screen = new OffscreenCanvas(viewSize.width, viewSize.height).getContext('2d');
  screen.drawImage(gl.canvas, 0, 0);
  return {
    frame: summarizeImage(frame),
    preview: summarizeImage(screen.getImageData(0, 0, viewSize.width, viewSize.height)),
  };
}
