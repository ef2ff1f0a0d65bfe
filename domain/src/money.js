/**
 * Formats integer paise as rupees with Indian digit grouping: `-₹1,23,456.50`.
 * Intl.NumberFormat is avoided because Hermes takes its data from the phone's OS.
 */
export function formatPaise(paise, { showPlus = false } = {}) {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = digits.slice(0, -2).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  const amount = `₹${rupees}.${digits.slice(-2)}`;
  if (paise < 0) return `-${amount}`;
  return showPlus && paise > 0 ? `+${amount}` : amount;
}
