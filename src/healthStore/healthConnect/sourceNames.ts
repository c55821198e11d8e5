/** Health Connect identifies a source only by its package name. */
const SOURCE_NAMES_BY_PACKAGE: Record<string, string> = {
  'com.alltrails.alltrails': 'AllTrails',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.fitnesskeeper.runkeeper.pro': 'Runkeeper',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.hevy': 'Hevy',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.mapmyrun.android2': 'Map My Run',
  'com.nike.plusgps': 'Nike Run Club',
  'com.onepeloton.callisto': 'Peloton',
  'com.ouraring.oura': 'Oura',
  'com.runtastic.android': 'adidas Running',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.strava': 'Strava',
  'com.stt.android.suunto': 'Suunto',
  'com.wahoofitness.fitness': 'Wahoo',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'com.yf.smart.coros.dist': 'COROS',
  'de.komoot.android': 'komoot',
  'fi.polar.polarflow': 'Polar Flow',
  'nodomain.freeyourgadget.gadgetbridge': 'Gadgetbridge',
};

/** An unlisted app keeps its package name, because a guessed name could point at the wrong app. */
export function getSourceName(packageName: string, ownPackageName: string): string {
  if (packageName === ownPackageName) return 'Lapwright';
  return SOURCE_NAMES_BY_PACKAGE[packageName] ?? packageName;
}
