export const MAP_COLORS = {
  light: {
    water: '#B9DAEA',
    land: '#E3EDDA',
    border: '#B4BFB7',
    builtUp: '#F3F1EA',
    park: '#C6E4BA',
    parkText: '#25663B',
  },
  dark: {
    water: '#0A1722',
    land: '#1B2922',
    border: '#44534C',
    builtUp: '#282F2D',
    park: '#1F4230',
    parkText: '#8FD6A8',
  },
};
