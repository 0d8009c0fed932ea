import { expect, test } from 'vitest';
import { mapLinkOf, typedPoint } from '.';

const place = { lat: 18.5204, lng: 73.8567 };

test.each([
  '18.5204, 73.8567',
  ' 18.5204 73.8567 ',
  mapLinkOf(place),
  'https://www.google.com/maps/search/?api=1&query=18.5204%2C73.8567',
  'https://www.google.com/maps/place/Pune/@18.6,73.7,12z/data=!8m2!3d18.5204!4d73.8567',
])('reads a place from %s', text => {
  expect(typedPoint.parse(text)).toEqual(place);
});

test.each(['', 'Pune station', '98.5, 73.8', '1018.5, 73.8'])('finds no place in "%s"', text => {
  expect(typedPoint.safeParse(text).error?.issues).toMatchObject([{ message: 'no_coordinates' }]);
});
