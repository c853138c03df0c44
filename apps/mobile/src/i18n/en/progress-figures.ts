import { defineText } from '../define-text';

/** Each figure's name, and under `How` the way that it is computed. */
export const figureText = defineText('progressFigures', {
  time: 'Time',
  timeHow: 'The time of every session, without pauses.',
  load: 'Load',
  loadHow:
    'Minutes × RPE for each session. Without an RPE it comes from heart rate, and without either it is estimated. A session counts once, however many sports it holds.',
  workouts: 'Workouts',
  workoutsHow:
    'The number of sessions. Legs that were recorded apart and complete one planned triathlon count once.',
  hardSets: 'Hard sets',
  hardSetsHow: 'The sets of gym sessions, without warm-ups and drop sets.',
  tonnage: 'Volume',
  tonnageHow:
    'Reps × load for every set, warm-ups included. A pair of dumbbells and both sides count twice. Bodyweight, assistance, carries and sleds count nothing.',
  liftRecords: 'Records',
  liftRecordsHow:
    'Lifts in which a session beat every earlier estimated max, heaviest set or most reps. A first attempt is no record. The estimate is load × (1 + reps ÷ 30), from work sets of up to 10 reps.',
  runDistance: 'Distance',
  runDistanceHow:
    'All running, including a brick’s run and the runs inside HYROX and CrossFit workouts. A planned step that is timed counts the distance that its pace implies.',
  longRun: 'Long run',
  longRunHow: 'The most running in one session.',
  easyShare: 'Easy share',
  easyShareHow:
    'Distance in zones 1 and 2, out of all distance whose zone is known. Zones come from pace where a threshold pace is set, else from heart rate, else from RPE.',
  rideTime: 'Hours',
  rideTimeHow: 'All riding without pauses, including a brick’s or a triathlon’s ride.',
  stress: 'Stress score',
  stressHow:
    '100 × hours × (weighted power ÷ FTP)², with the FTP of that day. An hour at FTP is 100. Mean power stands in where a ride has no power stream. It is kept apart from load.',
  workKj: 'Work',
  workKjHow: 'Mean watts × seconds ÷ 1,000, for rides with power.',
  swimDistance: 'Distance',
  swimDistanceHow:
    'All swimming, including a triathlon’s. It is shown in the unit of the pool where most of the week was swum.',
  swims: 'Swims',
  swimsHow: 'The number of sessions with swimming in them.',
  mainSetPace: 'Main-set pace',
  mainSetPaceHow:
    'Time ÷ distance over timed freestyle laps, without warm-ups, cool-downs, kick, pull, drills and rests. A swim without laps counts whole.',
  rxShare: 'Rx share',
  rxShareHow: 'Scores done as prescribed, out of those marked Rx or scaled.',
  wodRecords: 'Records',
  wodRecordsHow:
    'Benchmark scores, lifts and times that beat every earlier one. A score is compared only within one benchmark and one scaling.',
  hyroxRun: 'Run',
  offStation: 'Off a station',
  offStationHow:
    'Running that began straight after a station or another exercise, with at most 30 s of planned rest between.',
  weeksToRace: 'Race in',
  weeksToRaceHow: 'Whole weeks to the next HYROX race among the goals.',
  workTime: 'Work time',
  workTimeHow:
    'The time of the work sets, without rests and warm-ups. A set that was not timed counts 3 s a rep.',
  triathlonTime: 'Hours',
  triathlonTimeHow: 'Swims, rides, runs and triathlon sessions, with their transitions.',
  swimShare: 'Swim/bike/run',
  swimShareHow: 'Each discipline’s share of the time spent swimming, riding and running.',
  bricks: 'Bricks',
  bricksHow:
    'One discipline straight into the next: in one session, or in sessions less than 30 minutes apart in race order.',
  hoursUnit: 'h',
  minutesUnit: 'min',
  kilojoulesUnit: 'kJ',
  weeksUnit_one: 'week',
  weeksUnit_other: 'weeks',
  daysUnit_one: 'day',
  daysUnit_other: 'days',
  noRace: 'add a race goal',
  addRace: 'Add a race',
});
