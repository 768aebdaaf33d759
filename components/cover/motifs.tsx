import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { CoverPalette } from '@/lib/cover/palettes';

type MotifProps = { palette: CoverPalette };

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function Mountains({ palette }: MotifProps) {
  return (
    <G>
      <Circle cx={128} cy={182} r={28} fill={palette.motif} />
      <Path d="M0 236 50 188l40 38 34-22 76 46v50H0z" fill={palette.top} opacity={0.6} />
      <Path d="M0 262l64-36 60 34 76-24v64H0z" fill={palette.top} opacity={0.85} />
    </G>
  );
}

function Waves({ palette }: MotifProps) {
  return (
    <G>
      <Circle cx={100} cy={196} r={32} fill={palette.motif} />
      {listIndexes(5).map((index) => (
        <Path
          key={index}
          d={`M-10 ${204 + index * 12}q26-14 55 0t55 0 55 0 55 0`}
          fill="none"
          stroke={palette.motif}
          strokeWidth={2.4}
          opacity={0.9 - index * 0.15}
        />
      ))}
    </G>
  );
}

function Arches({ palette }: MotifProps) {
  return listIndexes(5).map((index) => {
    const radius = 14 + index * 15;
    return (
      <Path
        key={index}
        d={`M${100 - radius} 254v-44a${radius} ${radius} 0 0 1 ${radius * 2} 0v44`}
        fill={index === 0 ? palette.motif : 'none'}
        stroke={palette.motif}
        strokeWidth={2}
        opacity={1 - index * 0.18}
      />
    );
  });
}

// One path for all 24 rays keeps a grid of covers light.
const SUN_RAYS = listIndexes(24)
  .map((index) => {
    const angle = (index * Math.PI) / 12;
    const formatPoint = (radius: number) =>
      `${(100 + radius * Math.sin(angle)).toFixed(2)} ${(198 - radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(28)}L${formatPoint(index % 2 === 0 ? 54 : 42)}`;
  })
  .join('');

function Sun({ palette }: MotifProps) {
  return (
    <G>
      <Circle cx={100} cy={198} r={20} fill={palette.motif} />
      <Path d={SUN_RAYS} stroke={palette.motif} strokeWidth={2} />
    </G>
  );
}

function Branch({ palette }: MotifProps) {
  return (
    <G>
      <Path d="M100 254V160" stroke={palette.motif} strokeWidth={2} />
      {listIndexes(8).map((index) => {
        const scale = 1 - index * 0.05;
        const side = index % 2 === 0 ? 1 : -1;
        return (
          <Path
            key={index}
            d="M0 0q16-24 42-18Q30 6 0 0"
            fill={palette.motif}
            opacity={1 - index * 0.07}
            transform={`translate(100 ${244 - index * 11}) scale(${side * scale} ${scale})`}
          />
        );
      })}
    </G>
  );
}

function Orbits({ palette }: MotifProps) {
  return (
    <G transform="rotate(-20 100 198)">
      <Circle cx={100} cy={198} r={24} fill={palette.motif} />
      {listIndexes(3).map((index) => (
        <Ellipse
          key={index}
          cx={100}
          cy={198}
          rx={48 + index * 19}
          ry={15 + index * 9}
          fill="none"
          stroke={palette.motif}
          strokeWidth={1.6}
          opacity={0.85 - index * 0.25}
        />
      ))}
    </G>
  );
}

/** Drawings on a 200 × 300 canvas. The order is permanent, like that of the palettes. */
export const MOTIFS = [Mountains, Waves, Arches, Sun, Branch, Orbits];
