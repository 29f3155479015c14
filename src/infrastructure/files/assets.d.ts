// Metro gives an id for each of these files, which scripts/generate/reading.mjs builds.
declare module '*.onnx' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '*.worker' {
  const asset: number;
  export default asset;
}
