const POLYNOMIAL = 0xedb88320;

const TABLE = Uint32Array.from({ length: 256 }, (_, byte) => {
  let value = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1)
    value = value & 1 ? POLYNOMIAL ^ (value >>> 1) : value >>> 1;
  return value;
});

/** The checksum of a zip entry, which fflate neither checks nor exports. */
export function computeCrc32(bytes) {
  let value = -1;
  for (let index = 0; index < bytes.length; index += 1)
    value = TABLE[(value ^ bytes[index]) & 0xff] ^ (value >>> 8);
  return ~value >>> 0;
}
