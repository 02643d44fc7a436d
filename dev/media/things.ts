import { fir, HEIGHT, repeat, WIDTH, type Chance } from "./landscape";

// What stands in the landscape has its foot on y = 0. What lies on the table is centred on the origin.

export const RAISED_HIDE = `<ellipse rx="190" ry="12" opacity="0.18"/>
  <g fill="none" stroke-linecap="round">
    <path stroke="#46301e" stroke-width="11" d="M-50 -330L-84 -14M50 -330L84 -14M-104 -60L78 -300M104 -60L-78 -300"/>
    <path stroke="#694629" stroke-width="15" d="M-74 -330L-116 0M74 -330L116 0M-94 -170H94"/>
    <path stroke="#a87c4c" stroke-width="8" d="M84 -330L176 4M124 -330L222 4${repeat(8, (rung) => `M${92 + rung * 10.6} ${-300 + rung * 38}h42`)}"/>
  </g>
  <path fill="#8c6038" d="M-92 -500H92V-330H-92z"/>
  <path stroke="#694629" stroke-width="3" d="${repeat(7, (plank) => `M${-69 + plank * 23} -500v170`)}"/>
  <path fill="#20170f" d="M-66 -466H66V-416H-66z"/><path fill="#46301e" d="M-104 -336H138v16H-104zM-122 -494L122 -524v-18L-122 -512z"/>
  <path fill="#694629" d="M-92 -498L92 -521V-490H-92z"/>`;

export const BAIT_SITE = `<ellipse rx="230" ry="34" fill="#57432a"/>
  <path fill="#694629" d="M130 -4V-230h34V-4z"/><path fill="#f1e3da" d="M124 -272h46v42h-46z"/>
  <rect x="-150" y="-112" width="190" height="112" rx="26" fill="#3f6244"/>
  <path stroke="#2a4530" stroke-width="9" d="M-108 -112V0M-2 -112V0"/>
  <path fill="none" stroke="#8f948f" stroke-width="5" stroke-dasharray="10 4" d="M40 -56q50 50 92 10"/>
  ${repeat(40, (grain) => `<circle cx="${Math.sin(grain * 7.3) * 170}" cy="${12 + Math.cos(grain * 3.1) * 12}" r="4" fill="#f0c23c"/>`)}`;

export const TRAIL_CAMERA = `<path fill="#55402c" d="M-130 40q44 -60 44 -200V-700H86V-160q0 140 48 200z"/>
  <path fill="none" stroke="#3e2e1f" stroke-width="7" stroke-linecap="round" d="M-52 -690v200M10 -640v180M54 -700v150M-44 -170v150M30 -190v170"/>
  <path fill="#20261c" d="M-88 -346H88v26H-88z"/><rect x="-60" y="-424" width="120" height="176" rx="16" fill="#76805a"/>
  <rect x="-44" y="-408" width="88" height="46" rx="7" fill="#191c17"/>
  ${repeat(10, (lamp) => `<circle cx="${-32 + (lamp % 5) * 16}" cy="${lamp < 5 ? -394 : -376}" r="4" fill="#96372c"/>`)}
  <circle cy="-326" r="25" fill="#191c17"/><circle cy="-326" r="13" fill="#41667e"/><circle cx="-5" cy="-331" r="4" fill="#dfeaf0"/>
  <rect x="-22" y="-288" width="44" height="24" rx="10" fill="#191c17"/>`;

const BARREL = `<path fill="#36503b" d="M40 -170H150L186 190H24z"/><path fill="#4a6a4f" d="M60 -170H84L76 190H46z"/>
  <rect x="52" y="-246" width="86" height="82" rx="14" fill="#1c201c"/><rect x="14" y="170" width="182" height="62" rx="16" fill="#1c201c"/>
  <ellipse cx="105" cy="230" rx="76" ry="15" fill="#5f8ea6"/><path fill="#c7a24d" d="M26 156H183v9H26z"/>`;

export const GEAR = `<g transform="translate(-110 20) rotate(-12)">
    <path fill="none" stroke="#3d2514" stroke-width="20" d="M-150 -120C-480 -260 -260 -440 0 -380S380 -260 150 -120"/>
    <path fill="#1c201c" d="M-50 -130H50v60H-50zM-40 30H40v44H-40z"/><rect x="-24" y="-176" width="48" height="130" rx="12" fill="#494f49"/>
    ${BARREL}<g transform="scale(-1 1)">${BARREL}</g></g>
  <g transform="translate(390 70) rotate(20)" fill="none">
    <circle r="140" stroke="#d9ac48" stroke-width="34"/><circle r="140" stroke="#27482f" stroke-width="42" stroke-dasharray="520 360"/>
    <path fill="#e6bd5c" d="M0 -158q130 6 206 -62v156q-76 -62 -206 -58z"/><ellipse cx="206" cy="-142" rx="18" ry="78" fill="#94701f"/>
    <path stroke="#d5d8d6" stroke-width="16" stroke-linecap="round" d="M-60 -130l-110 -44"/></g>`;

export const VENISON = `<g transform="rotate(-6)">
  <rect x="-478" y="-266" width="980" height="570" rx="50" opacity="0.22"/><rect x="-490" y="-285" width="980" height="570" rx="50" fill="#e0be8a"/>
  <rect x="-455" y="-250" width="910" height="500" rx="34" fill="none" stroke="#c9a26a" stroke-width="8"/>
  <path fill="#59251c" d="M-380 -30q0 -96 110 -104l250 -6v220l-250 -4q-110 -10 -110 -106z"/>
  <path fill="none" stroke="#eddfc2" stroke-width="6" d="${repeat(3, (turn) => `M${-280 + turn * 85} -135q-34 105 0 212`)}"/>
  ${repeat(4, (slice) => `<g transform="translate(${slice * 98} ${slice * 10 - 30}) rotate(${slice * 7})"><ellipse rx="78" ry="112" fill="#4a1d16"/><ellipse rx="66" ry="99" fill="#a5473f"/><ellipse rx="45" ry="72" fill="#bb4e4c"/></g>`)}
  <path fill="none" stroke="#3e6238" stroke-width="7" stroke-linecap="round" d="M-370 170h330${repeat(13, (leaf) => `M${-350 + leaf * 24} 170l32 -28M${-342 + leaf * 24} 170l32 28`)}"/>
  ${repeat(14, (berry) => `<circle cx="${200 + Math.sin(berry * 5.1) * 150}" cy="${180 + Math.cos(berry * 2.3) * 34}" r="13" fill="${berry % 3 ? "#bd1f2d" : "#2c3050"}"/>`)}</g>`;

export function table(chance: Chance, subject: string): string {
  const planks = repeat(6, (plank) => {
    const grain = repeat(7, () => `M${chance() * WIDTH - 200} ${plank * 170 + chance() * 160}q220 -10 460 0`);
    return `<rect y="${plank * 170}" width="${WIDTH}" height="165" fill="hsl(28 38% ${36 + chance() * 8}%)"/>
      <path fill="none" stroke="#3b2817" stroke-width="2" opacity="0.3" d="${grain}"/>`;
  });
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="#3b2817"/>${planks}
    <g transform="rotate(38 0 1000)">${fir(0, 1060, 520, "#26452f")}</g><g transform="rotate(-130 1600 0)">${fir(1600, 60, 460, "#26452f")}</g>
    <g transform="translate(800 500)">${subject}</g>`;
}

export function furrows(): string {
  const rows = repeat(24, (row) => `M${row * 70} 722h30L${row * 260 - 2080} ${HEIGHT}h-130z`);
  const bale = (x: number, y: number, size: number): string => `<g transform="translate(${x} ${y}) scale(${size})">
    <rect x="-50" y="-100" width="170" height="100" rx="50" fill="#b98d38"/><circle cy="-50" r="50" fill="#ecca72"/>
    <path fill="none" stroke="#b98d38" stroke-width="3" d="M0 -50a6 6 0 0 1 12 0a14 14 0 0 1 -28 0a22 22 0 0 1 44 0a31 31 0 0 1 -62 0"/></g>`;
  return `<path fill="#dcb95f" d="M0 722H${WIDTH}V${HEIGHT}H0z"/><path fill="#c59f47" d="${rows}"/>
    ${bale(480, 770, 0.6)}${bale(1130, 790, 0.8)}${bale(740, 890, 1.5)}`;
}

export function blossoms(chance: Chance): string {
  const colours = ["#d9402f", "#f4c531", "#fbf6e9", "#5f7fd6", "#a877c9"];
  return repeat(420, (index) => {
    const nearness = (index / 420) ** 2;
    const petals = repeat(5, (petal) => `<circle transform="rotate(${petal * 72})" cy="-7" r="5.5"/>`);
    return `<g transform="translate(${chance() * WIDTH} ${715 + nearness * 230}) scale(${0.4 + nearness * 1.9})" fill="${colours[index % 5]}">
      <path stroke="#3c6532" stroke-width="1.6" d="M0 0v44"/>${petals}<circle r="3.6" fill="#5d431a"/></g>`;
  });
}
