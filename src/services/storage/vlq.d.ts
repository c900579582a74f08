// The package ships these types but omits them from its `exports` map.
declare module 'vlq' {
  export function encode(values: number[]): string;
  export function decode(text: string): number[];
}
