import sharp from 'sharp';

export function drawImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createJpegBlob(): Promise<Blob> {
  const bytes = await drawImage().jpeg().toBuffer();
  return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
}
