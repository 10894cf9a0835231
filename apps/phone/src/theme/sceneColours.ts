/** The drawing that stands in for a pitch's photo, at five times of day. */
export const sceneColours = [
  { sky: '#7DD3FC', sun: '#FEF9C3', far: '#4FA3B8', near: '#166534' },
  { sky: '#FDBA74', sun: '#FEF3C7', far: '#B0728F', near: '#3730A3' },
  { sky: '#A5B4FC', sun: '#FDF4FF', far: '#6D77D6', near: '#1E3A8A' },
  { sky: '#99E2D0', sun: '#FEFCE8', far: '#3FA391', near: '#115E59' },
  { sky: '#FCD9A0', sun: '#FFFFFF', far: '#B5A062', near: '#3F6212' },
] as const;

export const sceneSubject = '#F8FAFC';
