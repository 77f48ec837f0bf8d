/** The fixed colors of Google's logo. */
export const googleColors = {
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335',
};
