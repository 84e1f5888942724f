import encodeQR from 'qr';

/** Gives a page a camera that films a canvas. Pass it to `openApp` as `beforeLoad`. */
export function installCamera(page) {
  return page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const moduleSizePx = 8;
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const context = canvas.getContext('2d');
      setInterval(() => {
        context.reset();
        context.fillStyle = 'white';
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.fillStyle = 'black';
        context.setTransform(moduleSizePx, 0, 0, moduleSizePx, 160, 80);
        for (const [y, row] of (window.filmedModules ?? []).entries()) {
          for (const [x, isDark] of row.entries()) if (isDark) context.fillRect(x, y, 1, 1);
        }
      }, 100);
      return canvas.captureStream();
    };
  });
}

export async function showCode(page, text) {
  await page.evaluate(
    (filmedModules) => void Object.assign(window, { filmedModules }),
    encodeQR(text, 'raw'),
  );
}

export async function showCard(page, user) {
  await showCode(page, (await user.api.getMemberCard()).url);
}
