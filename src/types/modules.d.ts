declare module '*.otf' {
  const assetId: number;
  export default assetId;
}

declare module 'moment/locale/ko';
