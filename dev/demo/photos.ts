import sharp from 'sharp'

const SCENES = {
  bed: (color: string): string => `
    <rect width="400" height="400" fill="#dfe5f0"/><rect y="270" width="400" height="130" fill="#cdb392"/>
    <rect x="262" y="48" width="100" height="112" rx="6" fill="#b8dcf7" stroke="#fff" stroke-width="10"/>
    <path d="M52 160v150M318 280v30" stroke="#8a6647" stroke-width="20" stroke-linecap="round"/>
    <rect x="54" y="222" width="274" height="72" rx="16" fill="#fff"/>
    <rect x="68" y="194" width="72" height="44" rx="18" fill="#fff"/>
    <rect x="130" y="208" width="200" height="86" rx="18" fill="${color}" opacity=".85"/>`,
  dog: (color: string): string => `
    <rect width="400" height="400" fill="#cfe9fb"/><rect y="260" width="400" height="140" fill="#8fcb85"/>
    <circle cx="330" cy="80" r="34" fill="#ffd86b"/>
    <path d="M0 120q150 110 250 100" fill="none" stroke="${color}" stroke-width="6"/>
    <path d="M135 260v55m105-55v55M120 240l-28-42" stroke="#b9793f" stroke-width="20" stroke-linecap="round"/>
    <rect x="110" y="215" width="155" height="70" rx="35" fill="#cf9158"/>
    <circle cx="270" cy="195" r="40" fill="#cf9158"/><rect x="280" y="190" width="52" height="32" rx="16" fill="#e9c39b"/>
    <ellipse cx="246" cy="196" rx="14" ry="30" fill="#8a5527"/>
    <circle cx="284" cy="182" r="5"/><circle cx="327" cy="198" r="7"/>`,
}

export type Scene = keyof typeof SCENES

/** A drawing in place of a child's photo. `cropOffset` keeps two days' photos from being duplicates. */
export function drawPhoto(scene: Scene, color: string, cropOffset: number): Promise<Buffer> {
  const viewBox = `${cropOffset * 5} ${cropOffset * 5} 360 360`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="${viewBox}">${SCENES[scene](color)}</svg>`
  return sharp(Buffer.from(svg)).jpeg().toBuffer()
}
