export const MAP_COLORS = {
  light: {
    water: '#C3DEEA',
    land: '#EDF2E8',
    border: '#B4BFB7',
    builtUp: '#E7E0D2',
    park: '#BFE0B8',
    parkText: '#25663B',
  },
  dark: {
    water: '#0C1A22',
    land: '#19231F',
    border: '#44534C',
    builtUp: '#2B302D',
    park: '#1D4531',
    parkText: '#8FD6A8',
  },
};
