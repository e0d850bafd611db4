declare module 'zxing-wasm/reader/zxing_reader.wasm' {
  const url: string;
  export default url;
}
