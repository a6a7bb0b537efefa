// Metro resolves a web asset to its URL.
declare module '*.wasm' {
  const url: string;
  export default url;
}
