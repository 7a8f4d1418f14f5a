export * from '../motor/wording/timeOfDay';
