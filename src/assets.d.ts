declare module '*.css';

declare module '*.sql' {
  const statements: string;
  export default statements;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
