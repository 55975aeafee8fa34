// The CommonJS build of shpjs reads `self` as it loads. React Native and browsers define it, and Node does not.
Object.assign(globalThis, { self: globalThis });
