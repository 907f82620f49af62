import sharp, {type FormatEnum} from 'sharp';

/**
 * A photo as a camera held upright writes it: lying on its side (60 by 40, red
 * on the left), with a note to turn it and with the place where it was taken.
 */
export function sidewaysPhoto(format: keyof FormatEnum = 'jpeg', scale = 1) {
  const half = {width: 30 * scale, height: 40 * scale, channels: 3} as const;
  return sharp({create: {...half, width: 60 * scale, background: 'blue'}})
    .composite([
      {input: {create: {...half, background: 'red'}}, left: 0, top: 0},
    ])
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Make: 'Fictional Camera'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 29/1'},
    })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Fictional Place</x:xmpmeta>')
    .toFormat(format)
    .toBuffer();
}
