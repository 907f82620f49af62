declare module 'react-native-web' {
  export * from 'react-native';
}

declare module 'virtual:icons' {
  export const glyphs: Record<string, number>;
  export const fontUrl: string;
}

declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: {targetFormat: 'woff2'},
  ): Promise<Buffer>;
}

// Shared modules lead the type checker to the phone's twins as well, which
// append a file by its address.
interface FormData {
  append(name: string, file: {uri: string; name: string; type: string}): void;
}
