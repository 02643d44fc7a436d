// Each animal faces right and stands with its feet on y = 0.

const shadow = (width: number): string => `<ellipse rx="${width}" ry="9" opacity="0.18"/>`;

export const ROE_DEER = `${shadow(125)}
  <path fill="#7a3f1e" d="M-62 -150l-4 52l-16 30l10 68h10l-5 -64l32 -40l6 -40zM36 -140l6 70l-6 70h10l10 -70l8 -70z"/>
  <path fill="#a9592a" d="M-104 -168q4 -42 56 -42q50 8 92 0q22 -8 34 -62q6 -26 30 -24q18 2 26 16l26 18q4 12 -8 14l-34 0q-6 44 -22 72
    q-4 28 -18 44l-4 62l2 70h-10l-6 -70l-10 -54q-50 8 -94 -12q-14 30 -44 50l-12 22l2 64h-10l-8 -70l12 -34q-10 -34 0 -64z"/>
  <path fill="#f3e6cf" d="M-103 -186q16 14 10 40q-4 14 -14 16q-6 -30 4 -56zM116 -246q-2 22 -10 40q-8 -22 10 -40z"/>
  <path fill="#8a4822" d="M92 -286q-26 -8 -32 -38q28 4 42 32z"/><path fill="#ecd2b4" d="M90 -292q-16 -8 -22 -25q16 6 22 25z"/>
  <path fill="none" stroke="#4a3220" stroke-width="5" stroke-linecap="round" d="M106 -294q-6 -28 -2 -56M103 -320l14 -12M103 -334l-10 -10M116 -292q4 -26 12 -50M121 -316l14 -6"/>
  <circle cx="122" cy="-276" r="4" fill="#1d130c"/><circle cx="157" cy="-257" r="7" fill="#1d130c"/>
  <path fill="#1d130c" d="M-109 -9h11l3 9h-13zM65 -9h11l4 9h-14z"/>`;

export function boar(coat: string, markings = ""): string {
  return `${shadow(150)}
  <path fill="#241c17" d="M-84 -70l10 70h16l8 -70zM62 -70l16 70h16l2 -70z"/>
  <path fill="none" stroke="${coat}" stroke-width="6" stroke-linecap="round" d="M-134 -132q-26 8 -22 54"/>
  <path fill="${coat}" d="M-140 -110q-2 -52 56 -62l18 -10l6 4l18 -12l6 5l18 -13l6 6l18 -12l6 7l18 -8l6 7l18 -3l4 7q34 8 56 32q26 26 46 56l34 24l-10 26
    q-50 2 -88 -4q-22 8 -44 10l-6 52h-18l-10 -50q-52 4 -96 -10l-28 26l2 34h-17l-9 -42q-10 -34 -10 -68z"/>
  <path fill="#241c17" d="M92 -158q-6 -34 8 -50q22 20 18 52z"/>
  <ellipse cx="190" cy="-73" rx="7" ry="15" transform="rotate(20 190 -73)" fill="#9a7a6c"/>
  <circle cx="130" cy="-122" r="5" fill="#d9c9a8"/><circle cx="131" cy="-122" r="3" fill="#120d0a"/>${markings}`;
}

export const STRIPES = `<path fill="none" stroke="#ecd3a0" stroke-width="10" stroke-linecap="round"
  d="M-110 -146q80 -36 170 -26M-124 -116q90 -26 190 -20M-116 -86q90 -14 176 -12"/>`;

export const DOG = `${shadow(135)}
  <path fill="#b9ab9a" d="M-70 -130l4 56l-20 34l4 40h24l-10 -10l2 -26l34 -40l0 -50zM70 -120l40 34l-18 30l10 10l30 -42l-40 -50z"/>
  <path fill="none" stroke="#53301c" stroke-width="11" stroke-linecap="round" d="M-96 -166q-40 -4 -74 -30"/>
  <path fill="#ebe2d4" d="M-108 -150q4 -30 46 -30q56 4 96 -6q28 -14 46 -50l50 26q-14 30 -26 52q0 40 -26 62l-6 84q16 2 14 12h-30l-8 -92
    q-50 -2 -96 -32q-8 34 -44 58l-22 26l0 28q14 2 12 12h-26l-4 -48l20 -42q-4 -30 4 -60z"/>
  <path fill="#633a22" d="M78 -232q8 -30 38 -28q20 2 28 16l38 8q8 22 -8 32l-46 0l-12 22q-34 -8 -48 -34zM-44 -179q40 2 68 -5q10 44 -26 52q-38 0 -42 -47z
    M-108 -150q4 -24 30 -29q14 36 -32 56z"/>
  <path fill="#412414" d="M92 -250q24 -4 22 22q0 30 -16 36q-20 -18 -6 -58z"/>
  <path stroke="#f26a1b" stroke-width="11" d="M62 -211l52 34"/>
  <g fill="#633a22"><circle cx="56" cy="-146" r="5"/><circle cx="78" cy="-130" r="4"/><circle cx="34" cy="-116" r="4"/><circle cx="64" cy="-84" r="3"/>
    <circle cx="-74" cy="-112" r="5"/><circle cx="-92" cy="-92" r="3"/><circle cx="-58" cy="-144" r="3"/><circle cx="84" cy="-160" r="3"/></g>
  <circle cx="133" cy="-240" r="4" fill="#140c07"/><circle cx="180" cy="-231" r="7" fill="#21130b"/>`;
