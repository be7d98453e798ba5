// Metro resolves an asset import to its numeric id.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
