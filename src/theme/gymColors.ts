/** The gym in the framing pictures, which stand for a video and so look the same in both themes. */
export const gymColors = {
  wallTop: '#1B2129',
  wall: '#2C3540',
  baseboard: '#161B21',
  floorFar: '#8F5D30',
  floor: '#B57B42',
  line: '#F3E3C8',
  shadow: '#000000',
  equipment: '#8793A1',
  athlete: '#E9ECF1',
  phone: '#0C0B0A',
};
