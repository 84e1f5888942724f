import sharp from 'sharp';

/** A JPEG of hills at sunrise, for sample data and screenshots. `hueDeg` rotates its colours. */
export async function drawLandscape({ width = 1200, height = 900, hueDeg = 0 } = {}): Promise<
  Uint8Array<ArrayBuffer>
> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#6fa8dc"/><stop offset="0.65" stop-color="#ffd9a8"/>
      </linearGradient>
      <rect width="400" height="300" fill="url(#sky)"/>
      <circle cx="240" cy="140" r="34" fill="#fff4d6"/>
      <path d="M0 185Q80 120 170 165T400 150V300H0Z" fill="#7fa893"/>
      <path d="M0 205Q120 165 230 205T400 195V300H0Z" fill="#4c8a63"/>
      <path d="M0 255Q150 205 400 250V300H0Z" fill="#2d6644"/>
      <path d="M130 300Q230 255 185 229H197Q265 255 205 300Z" fill="#e8d5a8"/>
    </svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).modulate({ hue: hueDeg }).jpeg().toBuffer());
}
