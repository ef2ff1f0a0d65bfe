/** A drawn street grid with a pin, in place of the platform's map. */
export function MapView() {
  return (
    <svg
      viewBox="0 0 320 150"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
    >
      <rect width="320" height="150" fill="#e9ece4" />
      <rect x="196" y="14" width="70" height="40" rx="6" fill="#cfe5c0" />
      <path
        d="M0 40L320 70M0 118L320 100M60 0L90 150M180 0L170 150M285 0L270 150"
        stroke="#fff"
        strokeWidth="8"
      />
      <path
        d="M160 84c-8-12-13-18-13-26a13 13 0 0 1 26 0c0 8-5 14-13 26z"
        fill="#d93025"
      />
      <circle cx="160" cy="58" r="5" fill="#fff" />
    </svg>
  );
}
