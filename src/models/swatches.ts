/** Common pencil and paint colours. Their names are in the `reflectionFields` translations. */
export const SWATCHES = [
  { id: 'yellow', color: '#ecc55f' },
  { id: 'orange', color: '#e58a3c' },
  { id: 'coral', color: '#db8b72' },
  { id: 'red', color: '#c2413b' },
  { id: 'pink', color: '#e9a3b8' },
  { id: 'lilac', color: '#b5a1d6' },
  { id: 'purple', color: '#70498f' },
  { id: 'navy', color: '#2c3f66' },
  { id: 'blue', color: '#3f73b8' },
  { id: 'sky', color: '#93c4e2' },
  { id: 'teal', color: '#35918c' },
  { id: 'green', color: '#55944f' },
  { id: 'olive', color: '#85873f' },
  { id: 'ochre', color: '#bd8f3c' },
  { id: 'brown', color: '#77523a' },
  { id: 'black', color: '#1f1f23' },
  { id: 'grey', color: '#8d8d92' },
  { id: 'white', color: '#fbfaf6' },
] as const;

export const INITIAL_CUSTOM_COLOR = '#5b8fb9';
