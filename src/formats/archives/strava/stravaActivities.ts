/** Strava's lower-case types that `findActivityType` would not know, by a name that it does. */
const TYPES_BY_NAME = {
  running: [
    ...['lauf', 'laufen', 'traillauf', 'course à pied', 'trail', 'carrera', 'carrera de montaña'],
    ...['corsa', 'corrida', 'hardloopsessie', 'hardlopen', 'ランニング', 'ラン', 'トレイルラン'],
  ],
  treadmillRunning: [
    ...['virtueller lauf', 'course à pied virtuelle', 'course virtuelle', 'carrera virtual'],
    ...['corsa virtuale', 'corrida virtual', 'virtuele hardloopsessie', 'バーチャルラン'],
  ],
  cycling: [
    ...['radfahrt', 'radfahren', 'e-bike-radfahrt', 'vélo', 'sortie à vélo', 'vélo électrique'],
    ...['vtt', 'bicicleta', 'bicicleta eléctrica', 'ciclismo', 'pedalada', 'fietsrit', 'fietsen'],
    ...['ライド', 'サイクリング'],
  ],
  indoorCycling: [
    ...['virtuelle radfahrt', 'vélo virtuel', 'bicicleta virtual', 'pedalata virtuale'],
    ...['pedalada virtual', 'virtuele fietsrit', 'バーチャルライド'],
  ],
  walking: [
    ...['spaziergang', 'gehen', 'marche', 'caminata', 'camminata', 'caminhada', 'wandeling'],
    ...['wandelen', 'ウォーキング'],
  ],
  hiking: [
    ...['wandern', 'wanderung', 'randonnée', 'senderismo', 'escursione', 'escursionismo'],
    ...['trilha', 'ハイキング'],
  ],
  swimming: [
    ...['schwimmen', 'natation', 'natación', 'nuoto', 'nuotata', 'natação', 'zwemmen'],
    ...['zwemsessie', '水泳', 'スイム'],
  ],
  strengthTraining: [
    ...['gewichtstraining', 'krafttraining', 'entraînement aux poids', 'musculation'],
    ...['entrenamiento con pesas', 'allenamento con i pesi', 'treinamento com peso'],
    ...['krachttraining', 'ウェイトトレーニング'],
  ],
  rowing: ['rudern', 'aviron', 'remo', 'canottaggio', 'roeien'],
  crossCountrySkiing: ['ski nordisch', 'langlauf', 'ski nordique', 'ski de fond', 'esquí nórdico'],
  skiing: ['ski alpin', 'esquí alpino', 'sci alpino'],
  climbing: ['rock climb', 'klettern', 'escalade', 'escalada', 'arrampicata'],
  tableTennis: ['tischtennis', 'tafeltennis', 'tennistavolo'],
  yoga: ['ioga', 'ヨガ'],
  other: [
    ...['workout', 'training', 'entraînement', 'entrenamiento', 'allenamento', 'treino'],
    ...['ワークアウト'],
  ],
};

const NAMES_BY_TYPE: ReadonlyMap<string, string> = new Map(
  Object.entries(TYPES_BY_NAME).flatMap(([name, types]) =>
    types.map((type) => [type, name] as const),
  ),
);

/**
 * Returns the `activityName` for a type in Strava's CSV. An unknown phrase of another language gives
 * none, because one of its words could pass for English: "Tennis de table" is not tennis.
 */
export function getStravaActivityName(text: string, isEnglish: boolean): string {
  const type = text.normalize().replace(/\s+/g, ' ').trim();
  return NAMES_BY_TYPE.get(type.toLowerCase()) ?? (isEnglish || /^\w+$/.test(type) ? type : '');
}
