function createMask(width: number, height: number, content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return { width, height, maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")` };
}

const SIGNAL_AND_BATTERY = `
  <path d="M2 13v-3m5 3V8m5 5V5m5 8V3" stroke="#000" stroke-width="3" stroke-linecap="round" />
  <rect x="28" y="2.5" width="23" height="12" rx="3.5" fill="none" stroke="#000" />
  <rect x="30" y="4.5" width="16" height="8" rx="2" /><rect x="52" y="6.5" width="1.5" height="4" />`;

/** The status bar and the home indicator. preview.css inverts whatever lies under these masks. */
export function SystemBars({ time }: { time: string }) {
  const clock = `<text y="14" font-family="sans-serif" font-size="15" font-weight="600">${time}</text>`;
  return (
    <div className="system-bars" aria-hidden>
      <span className="clock" style={createMask(54, 17, clock)} />
      <span className="indicators" style={createMask(54, 17, SIGNAL_AND_BATTERY)} />
      <span
        className="home-indicator"
        style={createMask(134, 5, '<rect width="134" height="5" rx="2.5" />')}
      />
    </div>
  );
}
