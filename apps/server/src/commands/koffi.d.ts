// The package is optional, so the build does without its types.
declare module 'koffi' {
  const koffi: {
    load(library: string): { func(signature: string): (...values: number[]) => number };
  };
  export default koffi;
}
