export default function tearDown() {
  globalThis.postgres.close();
}
