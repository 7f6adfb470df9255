function createRandomHex(digitCount: number): string {
  const bytes = crypto.getRandomValues(new Uint8Array(digitCount));
  return Array.from(bytes, (byte) => (byte % 16).toString(16)).join('');
}

// expo-crypto calls crypto.randomUUID, which browsers omit over plain HTTP, such as on a local network.
crypto.randomUUID ??= () =>
  `${createRandomHex(8)}-${createRandomHex(4)}-4${createRandomHex(3)}-8${createRandomHex(3)}-${createRandomHex(12)}`;

export {};
