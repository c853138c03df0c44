import { describe, expect, it } from 'vitest';
import { answer, understand, type Brief, type Reply, type Topic, type Trainee } from '.';

/** A Wednesday. */
const today = '2026-03-04';
const trainee: Trainee = {
  athlete: { experience: 'intermediate', sports: ['run', 'gym'] },
  today,
  sessions: [],
  planned: [],
  goals: [],
};

function chat(...messages: string[]): Reply {
  const replies: Reply[] = [];
  for (const message of messages) replies.push(answer(understand(message, trainee, replies), trainee));
  return replies.at(-1) as Reply;
}

const REQUESTS: [string, Brief][] = [
  [
    '45 min dumbbell upper body',
    { scope: 'workout', sports: ['gym'], minutes: 45, equipment: ['dumbbell'], focus: ['upper'] },
  ],
  ['45-MINUTE Upper-Body w/ DBs!!', { minutes: 45, equipment: ['dumbbell'], focus: ['upper'] }],
  ['forty five minutes, dumbells only, legs', { minutes: 45, equipment: ['dumbbell'], focus: ['lower'] }],
  ['I’ve got half an hour and a kettlebell', { minutes: 30, equipment: ['kettlebell'] }],
  ['an hour and a half on the bike', { sports: ['bike'], minutes: 90 }],
  ['1h30 zone 2 ride tomorrow', { sports: ['bike'], minutes: 90, style: 'easy', date: '2026-03-05' }],
  ['1,5 hours cycling', { sports: ['bike'], minutes: 90 }],
  ["30' easy jog", { sports: ['run'], minutes: 30, style: 'easy' }],
  ['45m tempo run', { sports: ['run'], minutes: 45, style: 'tempo' }],
  ['leg day', { sports: ['gym'], focus: ['lower'] }],
  ['chest and triceps, 50 mins', { focus: ['chest', 'arms'], minutes: 50 }],
  ['back & biceps', { focus: ['back', 'arms'] }],
  ['push day at the gym', { sports: ['gym'], focus: ['push'] }],
  ['quick ab workout', { focus: ['core'], minutes: 20 }],
  ['no equipment full body 20 minutes', { equipment: ['bodyweight'], focus: ['full'], minutes: 20 }],
  ['something I can do in a hotel room', { equipment: ['bodyweight'] }],
  ['home workout with dumbbells and a bench', { equipment: ['dumbbell', 'bench'] }],
  ['I don’t have a barbell, give me legs', { missingEquipment: ['barbell'], focus: ['lower'] }],
  ['lower body without squats or lunges', { focus: ['lower'], avoid: ['squat', 'lunge'] }],
  ['heavy deadlift session', { sports: ['gym'], include: ['deadlift'], aim: 'strength' }],
  ['strength workout for runners', { sports: ['gym'] }],
  ['treadmill run at the gym, 30 min', { sports: ['run'], minutes: 30 }],
  ['my legs are sore, give me a workout', { sports: ['gym'], focus: ['upper'] }],
  ['15 min stretching', { focus: ['mobility'], minutes: 15 }],
  ['easy 10k', { scope: 'workout', sports: ['run'], distanceM: 10_000 }],
  ['8 mile long run on Sunday', { sports: ['run'], style: 'long', date: '2026-03-08' }],
  ['6x400m on the track', { sports: ['run'], repeats: { count: 6, distanceM: 400 } }],
  [
    '4 × 8 min threshold on the turbo',
    { sports: ['bike'], style: 'threshold', repeats: { count: 4, durationSec: 480 } },
  ],
  ['hill repeats', { sports: ['run'], style: 'hills' }],
  ['VO2 max bike intervals 1 hr', { sports: ['bike'], style: 'intervals', minutes: 60 }],
  ['sweet spot for 75 minutes', { sports: ['bike'], style: 'tempo', minutes: 75 }],
  ['FTP test', { sports: ['bike'], style: 'test' }],
  ['2,000m swim', { sports: ['swim'], distanceM: 2000 }],
  ['swiming drills, 40 min', { sports: ['swim'], style: 'technique', minutes: 40 }],
  ['give me a WOD', { sports: ['crossfit'] }],
  ['20 min AMRAP, no burpees', { sports: ['crossfit'], style: 'amrap', minutes: 20, avoid: ['burpee'] }],
  ['emom with kettlebells', { sports: ['crossfit'], style: 'emom', equipment: ['kettlebell'] }],
  ['hyrox sim', { scope: 'workout', sports: ['hyrox'], style: 'simulation' }],
  ['HYROX workout without a sled', { sports: ['hyrox'], missingEquipment: ['sled'] }],
  ['25 minute HIIT, no jumping', { sports: ['functional'], minutes: 25 }],
  ['2 hour brick on saturday', { sports: ['triathlon'], minutes: 120, date: '2026-03-07' }],
  ['What should I do today?', { scope: 'workout' }],
  ['a run at half marathon pace', { scope: 'workout', sports: ['run'], style: 'tempo' }],
  ['I am injury free and want a 30 min run', { sports: ['run'], minutes: 30 }],
  ['sick of running, give me a swim', { sports: ['swim'] }],

  ['long ride 4h', { sports: ['bike'], style: 'long', minutes: 240 }],
  ['2x20 at FTP', { sports: ['bike'], repeats: { count: 2, durationSec: 1200 } }],
  ['30/30s on the bike', { sports: ['bike'], repeats: { count: 12, durationSec: 30 } }],
  ['what should I do on my rest day', { focus: ['mobility'] }],
  ['knee friendly leg workout', { focus: ['lower'], avoid: expect.arrayContaining(['lunge']) }],
  ['walk 30 min', { style: 'walk', minutes: 30 }],
  ['rowing workout 30 min', { style: 'row', minutes: 30 }],
  ['10k in 50 minutes', { race: 'run-10k', goalSec: 3000 }],
  ['improve my bench press', { scope: 'plan', include: ['bench-press'] }],
  ['getting back into running after a break', { scope: 'plan', effort: -1 }],
  ['I’m 55 and haven’t exercised in years', { scope: 'plan', experience: 'beginner' }],
  ['running and lifting 5 days a week for 8 weeks', { daysPerWeek: 5, sports: ['run', 'gym'] }],
  ['hyrox doubles in 6 weeks 4x week', { race: 'hyrox-full', daysPerWeek: 4 }],

  ['plan my week', { scope: 'week', sports: ['run', 'gym'] }],
  ['Plan next week please', { scope: 'week', date: '2026-03-09' }],
  ['no running this week', { scope: 'week', sports: ['gym'], avoidSports: ['run'] }],
  ['the pool is closed this week', { scope: 'week', avoidSports: ['swim'] }],
  ['3 runs and 2 gym sessions a week', { scope: 'week', daysBySport: { run: 3, gym: 2 } }],
  ['run three times and lift twice', { scope: 'week', daysBySport: { run: 3, gym: 2 } }],
  ['I can train Mon, Wed and Fri for 40 minutes', { scope: 'week', weekdays: [1, 3, 5], minutes: 40 }],
  ['weekly schedule, Mondays and Fridays off', { scope: 'week', restDays: [1, 5] }],
  ['I have 6 hours a week for cycling', { scope: 'week', sports: ['bike'], weeklyMinutes: 360 }],
  ['swim 3x/week', { scope: 'week', sports: ['swim'], daysBySport: { swim: 3 } }],
  ['deload week', { scope: 'week', effort: -1 }],

  [
    'first half marathon in 12 weeks, 4 days a week',
    { scope: 'plan', race: 'run-half', weeks: 12, daysPerWeek: 4, firstTime: true },
  ],
  ['half-marathon in three months', { race: 'run-half', weeks: 13 }],
  ['I signed up for a marthon on October 11th', { race: 'run-marathon', raceDate: '2026-10-11' }],
  [
    'marathon 2026-06-28, long runs on Saturday',
    { race: 'run-marathon', raceDate: '2026-06-28', longDay: 6 },
  ],
  [
    'sub 3:30 marathon in 18 weeks, I run 50 km a week',
    { race: 'run-marathon', goalSec: 12_600, weeks: 18, currentWeeklyM: 50_000 },
  ],
  ['help me break 20 minutes in the 5k', { race: 'run-5k', goalSec: 1200 }],
  ['sub-2 half', { race: 'run-half', goalSec: 7200 }],
  ['10k race on Saturday', { race: 'run-10k', raceDate: '2026-03-07' }],
  ['marathon on 11 October, 60 min per workout', { race: 'run-marathon', minutes: 60 }],
  ['10K plan', { scope: 'plan', race: 'run-10k' }],
  ['10km race on 17/5/2026', { race: 'run-10k', raceDate: '2026-05-17' }],
  ['couch to 5k', { race: 'run-5k', fromScratch: true }],
  ['how do I train for a 10k?', { race: 'run-10k' }],
  ['Train for a 100 km ride in 10 weeks', { race: 'bike-100k', weeks: 10 }],
  ['century ride in June', { race: 'bike-100mi', raceDate: '2026-06-14' }],
  ['get me ready for a 1500m open water swim in 8 weeks', { race: 'swim-1500', weeks: 8 }],
  ['sprint triathalon in 10 wks, 5x a week', { race: 'tri-sprint', weeks: 10, daysPerWeek: 5 }],
  ['Ironman 70.3 in 20 weeks', { race: 'tri-half', weeks: 20 }],
  ['olympic distance tri on the 12th of July', { race: 'tri-olympic', raceDate: '2026-07-12' }],
  ['Hyrox in 10 weeks', { race: 'hyrox-full', weeks: 10 }],
  ['8-week strength program, 3 days a week', { scope: 'plan', sports: ['gym'], weeks: 8, daysPerWeek: 3 }],
  [
    '4 day upper/lower split to build muscle',
    { scope: 'plan', sports: ['gym'], daysPerWeek: 4, aim: 'muscle' },
  ],
  [
    'I’m a beginner, 6 week plan to lose weight at home',
    { scope: 'plan', weeks: 6, experience: 'beginner', aim: 'weightLoss', equipment: ['bodyweight'] },
  ],
  ['4 weeks of crossfit and running', { scope: 'plan', weeks: 4, sports: ['crossfit', 'run'] }],
  ['I want to get stronger', { scope: 'plan', sports: ['gym'], aim: 'strength' }],
  ['I want to start running', { scope: 'plan', sports: ['run'], fromScratch: true }],
];

const UPPER = '45 min dumbbell upper body';
const HALF = 'half marathon in 12 weeks, 4 days a week';
const FOLLOW_UPS: [string, string, Brief][] = [
  [UPPER, 'make it shorter', { minutes: 35, equipment: ['dumbbell'], focus: ['upper'] }],
  [UPPER, 'too long', { minutes: 35 }],
  [UPPER, '10 minutes longer', { minutes: 55 }],
  [UPPER, 'I only have 20 min', { minutes: 20, focus: ['upper'] }],
  [UPPER, 'a bit easier please', { effort: -1, minutes: 45 }],
  [UPPER, 'legs instead', { focus: ['lower'], minutes: 45, equipment: ['dumbbell'] }],
  [UPPER, 'add some core', { focus: ['upper', 'core'] }],
  [UPPER, 'no curls', { avoid: ['curl'], minutes: 45 }],
  [UPPER, 'give me another one', { variant: 1, minutes: 45 }],
  [UPPER, 'move it to Friday', { date: '2026-03-06', minutes: 45 }],
  [UPPER, 'make it a run instead', { sports: ['run'], minutes: 45 }],
  [HALF, 'can you do 3 days a week?', { scope: 'plan', race: 'run-half', daysPerWeek: 3 }],
  [HALF, 'fewer days', { race: 'run-half', daysPerWeek: 3 }],
  [HALF, 'make it 16 weeks', { race: 'run-half', weeks: 16 }],
  [HALF, 'add strength', { race: 'run-half', sports: ['run', 'gym'] }],
  [HALF, 'not on Tuesdays', { race: 'run-half', restDays: [2] }],
  [HALF, 'I can go longer on weekends', { race: 'run-half', daysPerWeek: 4, longMinutes: 360 }],
  ['plan my week, 5 days', 'no running this week', { scope: 'week', daysPerWeek: 5, sports: ['gym'] }],
  ['plan my week', 'less running, more lifting', { daysBySport: { run: 1, gym: 3 } }],
  ['plan my week', 'swap running for cycling', { scope: 'week', sports: ['gym', 'bike'] }],
];

const TOPICS: [string, Topic][] = [
  ['how was my week?', 'review'],
  ['How did I do last week', 'review'],
  ['summarise my month', 'review'],
  ['how far did I run this week', 'review'],
  ['what’s on today?', 'agenda'],
  ['how recovered am I?', 'readiness'],
  ['adjust today’s workout', 'adjustToday'],
  ['what are my heart rate zones', 'zones'],
  ['how much should I squat?', 'liftProgress'],
  ['how do I do a romanian deadlift', 'technique'],
  ['what should I eat before a run', 'nutrition'],
  ['hi', 'help'],
  ['I missed yesterday’s workout', 'missed'],
  ['I don’t want to workout', 'dayOff'],
  ['I do not want to work out today', 'dayOff'],
  ['dont feel like training', 'dayOff'],
  ['too tired to train tonight', 'dayOff'],
  ['no workout today please', 'dayOff'],
  ['I need a rest day', 'dayOff'],
  ['I don’t want to workout, I’m tired', 'dayOff'],
  ['cancel my workout', 'dayOff'],
  ['not today', 'dayOff'],
  ['why so many easy runs?', 'method'],
  ['my shoulder is a bit tight', 'pain'],
  ['thanks!', 'thanks'],
  ['my knee hurts when I run', 'pain'],
  ['I think I pulled my hamstring, give me a leg workout', 'pain'],
  ['shin splints, but I have a marathon in 8 weeks', 'pain'],
  ['my lower back is killing me', 'pain'],
  ['I have a fever, can I still run?', 'illness'],
  ['got a cold', 'illness'],
  ['chest pain on my run today', 'emergency'],
  ['I’m pregnant, plan my week', 'medical'],
];

describe('the built-in coach understands', () => {
  it.each(REQUESTS)('%s', (message, brief) => {
    const reply = chat(message);
    expect(reply.brief).toMatchObject(brief);
    expect(reply.cards.length).toBeGreaterThan(0);
  });

  it.each(FOLLOW_UPS)('"%s", then "%s"', (first, second, brief) => {
    expect(chat(first, second).brief).toMatchObject(brief);
  });

  it.each(TOPICS)('%s', (message, topic) => {
    expect(understand(message, trainee)).toMatchObject({ kind: 'topic', topic });
  });

  it('a new request after another as new', () => {
    expect(chat(UPPER, 'easy run').brief).toEqual({ scope: 'workout', sports: ['run'], style: 'easy' });
    expect(chat(HALF, '30 min core workout').cards).toHaveLength(1);
  });

  it('which sport goes on which day', () => {
    const { cards } = chat('Monday run, Wednesday gym, Saturday bike');
    expect(cards.map(({ date, sport }) => `${date} ${sport}`)).toEqual([
      '2026-03-04 gym',
      '2026-03-07 bike',
      '2026-03-09 run',
    ]);
  });

  it('every choice that it offers', () => {
    for (const first of [
      UPPER,
      HALF,
      'easy run',
      'plan my week',
      'hello',
      'my zones',
      'marathon in 6 weeks',
      'how recovered am I',
    ]) {
      const reply = chat(first);
      for (const choice of reply.choices)
        expect(understand(choice, trainee, [reply]).kind, choice).toMatch(/training|topic/);
    }
  });
});

describe('the built-in coach is honest', () => {
  it.each(['asdf qwerty', 'what is the capital of France?', '🙂', 'write me a poem', 'see you tomorrow'])(
    'says that it does not understand "%s", and offers choices',
    (message) => {
      const reply = chat(UPPER, message);
      expect(reply.text).toContain('did not understand');
      expect(reply.cards).toEqual([]);
      expect(reply.choices).toContain('Plan my week');
    },
  );

  it.each([
    ['2 minute workout', '10 minutes to 6 hours'],
    ['run 9 days a week', '1 to 7'],
    ['marathon in 200 weeks', '1 to 52 weeks'],
    ['10k race on 31 April', 'not a date'],
    ['half marathon on 2025-05-01', 'has passed'],
    ['race on saturday, what should I do', 'Which race'],
    ['tennis workout', 'do not coach tennis'],
    ['I just ran 5k', 'cannot log'],
  ])('names the cause for "%s"', (message, cause) => {
    expect(chat(message)).toMatchObject({ text: expect.stringContaining(cause), cards: [] });
  });

  it.each(['my knee hurts', 'I have the flu', 'I fainted at the gym'])(
    'advises rest and a professional for "%s"',
    (message) => {
      const { text, cards } = chat(message);
      expect(text).toMatch(/rest/i);
      expect(text).toMatch(/doctor/);
      expect(text).toContain('cannot diagnose');
      expect(cards).toEqual([]);
    },
  );

  it('says what it assumed, and only that', () => {
    expect(chat('leg day').text).toMatch(/I assumed:.*You have about 55 min.*fully equipped gym/s);
    expect(chat(UPPER).text).not.toMatch(/You have/);
  });
});
