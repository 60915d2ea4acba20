// The first test of a file also pays for transforming its modules, which is slow with a cold cache.
jest.setTimeout(180_000);
