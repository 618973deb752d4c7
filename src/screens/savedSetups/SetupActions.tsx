export function SetupActions(_props: { setupType: 'lab' | 'prism' }): null {
  return null;
}
