// Lakes that campers look for and Natural Earth does not name: a point on the water, the English
// name, the German name where it differs, and other names. The build finds each one's outline.
export const holidayLakes = `
45.97 8.65|Lake Maggiore|Lago Maggiore|Langensee
45.72 10.06|Lake Iseo|Iseosee|Lago d'Iseo
45.78 10.51|Lake Idro|Idrosee|Lago d'Idro
45.877 10.75|Lake Ledro|Ledrosee|Lago di Ledro
45.81 8.4|Lake Orta|Ortasee|Lago d'Orta
46.02 11.245|Lake Caldonazzo|Caldonazzosee|Lago di Caldonazzo
46.378 11.264|Lake Kaltern|Kalterer See|Lago di Caldaro
43.14 12.1|Lake Trasimeno|Trasimenischer See|Lago Trasimeno
42.6 11.93|Lake Bolsena|Bolsenasee|Lago di Bolsena
45.99 8.97|Lake Lugano|Luganersee|Lago di Lugano
47.02 8.37|Lake Lucerne|Vierwaldstättersee
47.25 8.67|Lake Zurich|Zürichsee
46.69 7.72|Lake Thun|Thunersee
46.73 7.97|Lake Brienz|Brienzersee
46.9 6.85|Lake Neuchâtel|Neuenburgersee|Lac de Neuchâtel
47.09 7.18|Lake Biel|Bielersee
47.125 9.2|Walensee
45.86 6.17|Lake Annecy|Lac d'Annecy
45.73 5.865|Lac du Bourget
43.76 6.18|Lac de Sainte-Croix
44.51 6.34|Lac de Serre-Ponçon
48.58 4.76|Lac du Der
44.48 -1.17|Lac de Cazaux et de Sanguinet
45.14 -1.11|Lac d'Hourtin
47.88 12.46|Chiemsee
47.91 11.31|Lake Starnberg|Starnberger See
48.0 11.12|Ammersee
47.72 11.74|Tegernsee
47.59 11.35|Walchensee
47.61 10.735|Forggensee
47.94 12.78|Waginger See
47.55 12.978|Königssee
49.13 10.93|Brombachsee
47.893 8.146|Titisee
47.81 8.16|Schluchsee
51.19 9.04|Edersee
51.485 8.1|Möhnesee
52.47 9.33|Steinhuder Meer
54.13 10.41|Großer Plöner See
53.46 12.31|Plauer See
51.495 14.02|Senftenberger See
46.625 14.15|Wörthersee
46.67 13.97|Lake Ossiach|Ossiacher See
46.795 13.58|Lake Millstatt|Millstätter See
46.578 13.925|Lake Faak|Faaker See
46.705 13.36|Weissensee|Weißensee
47.87 13.545|Attersee
47.87 13.795|Traunsee
47.745 13.41|Wolfgangsee
47.82 13.37|Mondsee
47.575 13.662|Lake Hallstatt|Hallstätter See
47.322 12.808|Lake Zell|Zeller See
47.46 11.71|Achensee
47.82 16.76|Lake Neusiedl|Neusiedler See
46.364 14.094|Lake Bled|Bleder See|Blejsko jezero
46.283 13.86|Lake Bohinj|Wocheiner See|Bohinjsko jezero
48.72 14.08|Lipno Reservoir|Lipno-Stausee
53.76 21.73|Śniardwy|Spirdingsee
52.52 5.22|Markermeer
56.09 -4.59|Loch Lomond
57.3 -4.45|Loch Ness
54.36 -2.935|Windermere
54.58 -2.875|Ullswater
52.89 -3.62|Bala Lake|Llyn Tegid
`
  .trim()
  .split('\n')
  .map((line) => {
    const [point = '', en = '', de = en, ...others] = line.split('|');
    const [lat = 0, lon = 0] = point.split(' ').map(Number);
    return { lat, lon, en, de, others };
  });
