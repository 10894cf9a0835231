import { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

/** A folding panel from above, leaning back on its legs and facing where the phone points. */
export function PortablePanel() {
  const { solarPanel, caravanShell, outline } = usePalette();
  return (
    <>
      <Path
        d="M-28,16v18M28,16v18M0,-30v-24M-8,-46l8,-9l8,9"
        fill="none"
        stroke={outline}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M-40,-22h80l6,40h-92z"
        fill={solarPanel}
        stroke={outline}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M-43,-2h86M0,-22v40M-20,-22l-3,40M20,-22l3,40"
        stroke={caravanShell}
        strokeOpacity={0.4}
      />
    </>
  );
}
