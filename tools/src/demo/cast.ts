// Everyone here is made up. The demo sends no SMS, so the numbers reach nobody.

export const phoneNumbered = (number: number): string => `+91${9_000_000_000 + number}`;

export const SCHOOL = {
  name: 'Gulmohar Demo School',
  city: 'Pune',
  startTime: '09:00',
  endTime: '16:00',
  pickupGraceMinutes: 120,
  routineSms: false,
};

/** The nursery goes home before noon, so there is a pickup to try while the gate takes arrivals. */
export const NURSERY = { className: 'UKG-A', releaseTime: '11:30' };

const CLASSES = {
  'UKG-A': 'Aanya Vivaan Myra Kabir Zoya Arjun Tara Ishaan Noor Dev',
  '3-A': 'Rohan Anika Yusuf Meera Aditya Sana Nikhil Pari Joseph Kavya Veer Rhea',
  '6-B': 'Diya Farhan Ira Manav Gauri Siddharth Leela Tenzin Naina Omkar Simran Ayaan',
};
const SURNAMES = ['Demo', 'Namuna', 'Misaal', 'Kalpit', 'Kahani', 'Sample', 'Udaharan'];
const MOTHERS = ['Neha', 'Farah', 'Lakshmi', 'Maria', 'Harpreet', 'Anjali', 'Rupa', 'Shabnam'];
const FATHERS = ['Rohit', 'Imran', 'Suresh', 'Thomas', 'Gurdeep'];

const pick = (names: string[], number: number) => names[number % names.length] ?? '';

/** Aanya's brother, who has not come today, and whose face is yours to enrol. */
export const AWAITED_CHILD = 'Rohan Demo';
export const PICKUP_CHILD = 'Aanya Demo';
export const OLDER_CHILD = 'Diya Namuna';

export const CHILDREN = Object.entries(CLASSES)
  .flatMap(([className, names]) => names.split(' ').map(firstName => ({ className, firstName })))
  .map(({ className, firstName }, index) => {
    const family = firstName === 'Rohan' ? 0 : index;
    const surname = pick(SURNAMES, family);
    const parent = (names: string[], first: number) => ({
      name: `${pick(names, family)} ${surname}`,
      phone: phoneNumbered(first + family),
    });
    return {
      index,
      family,
      admissionNo: String(1001 + index),
      name: `${firstName} ${surname}`,
      className,
      mother: parent(MOTHERS, 100),
      father: parent(FATHERS, 200),
    };
  });
export type Child = (typeof CHILDREN)[number];

export const ROSTER = [
  'Admission No,Name,Class,Mother,Mother Mobile,Father,Father Mobile',
  ...CHILDREN.map(({ admissionNo, name, className, mother, father }) =>
    [admissionNo, name, className, mother.name, mother.phone, father.name, father.phone].join(),
  ),
].join('\n');

export const ACCOUNTS = {
  admin: { name: 'Asha Demo', phone: phoneNumbered(1) },
  security: { name: 'Bahadur Demo', phone: phoneNumbered(2) },
  teacher: { name: 'Tessy Demo', phone: phoneNumbered(3) },
  parent: { name: 'Neha Demo', phone: phoneNumbered(100) },
  student: { name: OLDER_CHILD, phone: phoneNumbered(4) },
  volunteer: { name: 'Vikram Demo', phone: phoneNumbered(5) },
  public: { name: 'Priya Demo', phone: phoneNumbered(6) },
};
