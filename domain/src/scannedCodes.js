// GS1 application identifier 21 is the serial number.
const GS1_DIGITAL_LINK =
  /^https?:\/\/[^?#]*\/01\/\d{8,14}(?:\/[^?#]*)?\/21\/([^/?#]+)/i;
const GS1_ELEMENT_STRING = /^\(01\)\d{14}.*\(21\)([^(]+)/;

function decodePathSegment(segment) {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** Returns the identifier that a QR code carries. A link is parsed, never opened. */
export function parseScannedCode(content) {
  const text = content.trim();
  const link = text.match(GS1_DIGITAL_LINK);
  if (link) return decodePathSegment(link[1]);
  return text.match(GS1_ELEMENT_STRING)?.[1].trim() ?? text;
}
