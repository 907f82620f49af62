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

// The type checker also follows imports into the phone's modules, where a
// file is appended to a form by its address.
interface FormData {
  append(name: string, file: {uri: string; name: string; type: string}): void;
}
