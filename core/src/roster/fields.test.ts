import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classInHeading, inClassOrder, readClassName } from './class-names';
import { meaningOf } from './headers';
import { readPhones } from './phones';

const eachSpelling = (table: Record<string, string>) =>
  it.each(
    Object.entries(table).flatMap(([meaning, spellings]) =>
      spellings.split(' | ').map(spelling => [spelling, meaning === 'nothing' ? null : meaning]),
    ),
  );

describe('a header', () => {
  eachSpelling({
    admissionNo:
      'Admn. No | AdmissionNumber | adm_no | G.R. No. | S.R. No | Admission # | Student ID | Enrolment No | प्रवेश संख्या | ভর্তি নম্বর',
    name: "Name of the Pupil | STUDENT'S FULL NAME | Name (in block letters) | छात्र/छात्रा का नाम | Name / नाम | শিক্ষার্থীর নাম",
    class: 'Std. | Class & Sec | Class/Section | Present Class | कक्षा | শ্রেণি',
    fatherName: 'Father | F. Name | Father’s / Guardian’s Name | पिता का नाम | পিতার নাম',
    motherPhone: "Mother's Contact No. | Mobile (Mother) | माता का मोबाइल नंबर",
    guardianPhone: 'Parent Phone 2 | Father/Mother Mobile | অভিভাবকের মোবাইল',
    phone: 'Mob. No | Reg Mobile No | WhatsApp Number | Contact | SMS Mobile No* | मोबाइल नं.',
    nothing:
      "S.No | Sl. No. | Roll No | क्र.सं. | Admission Date | Aadhaar No | Father's Aadhaar Number | Father's Occupation | Mother Tongue | School Name | Previous Class | Class Teacher | Student Mobile | Driver Mobile | Emergency Contact | Name as per Aadhaar",
  })('%s means %s', (header, field) => {
    expect(meaningOf(header)?.field ?? null).toBe(field);
  });
});

describe('a class', () => {
  eachSpelling({
    '6-B':
      'VI-B | Std. VI B | 6B | VIB | 6th-B | Class6 b | Sixth B | 06 (B) | VIth B | Grade 6 Section B | कक्षा ६ B | ষষ্ঠ শ্রেণি B',
    '5': '5.0 | V | ৫ম | 5वीं',
    '10-I': 'X-I',
    '11': 'XI',
    '1-1': '1-1',
    'UKG-A': 'U.K.G.-A | Sr. KG A | UKGA | UKG/KG2/PP1 A',
    Nursery: 'NUR | Nursery/KG/PP3 | नर्सरी',
    'PP1-Rose': 'PP-1 ROSE | PP I Rose',
    '11-Science-A': 'XI Science A | 11-A (Sci)',
    'Balvatika-2-A': 'Balvatika 2 A | BAL VATIKA-II A | बाल वाटिका २ A',
    'Pre-Primary-A': 'Pre Primary A | PRE-PRIMARY-A',
    'Montessori 1': 'Montessori 1',
    nothing: '13 | 2026 | 06-Jan | 6:00 AM | 2027-01-06 | 6 A B',
  })('%s is %s', (text, name) => {
    expect(readClassName(text)).toBe(name);
  });

  it('joins its section once, and refuses two that disagree', () => {
    expect(readClassName('VI-B', 'b')).toBe('6-B');
    expect(readClassName('VI', '6B')).toBe('6-B');
    expect(readClassName('VI-B', 'A')).toBeNull();
  });

  it('reads its own spelling unchanged', () => {
    const grade = fc.constantFrom('nur', 'pre kg', 'KG 2', 'iv', '10', 'XII sci', 'Tulips');
    fc.assert(
      fc.property(grade, fc.constantFrom('', 'a', 'B1', 'lotus', '2'), (text, section) => {
        const name = readClassName(text, section);
        expect(readClassName(name)).toBe(name);
      }),
    );
  });

  it('sorts from the youngest up', () => {
    const names = ['Nursery', 'LKG-A', '2-A', '2-B', '10-A', 'Tulips'];
    const classes = names.map(name => ({ name }));
    expect([...classes].reverse().sort(inClassOrder)).toEqual(classes);
  });
});

describe('a title', () => {
  eachSpelling({
    '6-B':
      'Class: VI Section: B | List of Class VI-B, 2026-27 | Class & Section : 6 B Class Teacher: R. Iyer | 6B | Std 6 B students',
    nothing: 'Sheet1 | First Term | Class I to V | Class VI-VIII | 2026-27 | Class Teacher: V Rao',
  })('%s announces %s', (title, name) => {
    expect(classInHeading(title)).toBe(name);
  });
});

describe('a phone cell', () => {
  eachSpelling({
    '+919811100001':
      '98111-00001 | (+91) 98111 00001 | 09811100001 | 9811100001.0 | 9,81,11,00,001 | 9.811100001E9 | ९८१११००००१ | Mob: 9811100001 | 9811100001 / NA',
    '+919811100001,+919811100002':
      '9811100001,9811100002 | 98111 00001 98111 00002 | 9811100001-9811100002 | 9811100001 (F), 9811100002 (M) | +91 9811100001 or +91 9811100002',
    '+971501234567': '+971 50 123 4567',
    rounded_phone: '9.81E+09 | 9,19811E+11 | 919811000000',
    aadhaar_like: '9198 1110 0001 | 482913570246',
    landline: '0755-2345678 | (079) 26543210',
    masked_phone: 'XXXXXX0001',
    filler_phone: '9999999999',
    invalid_phone: '981110000 | 98111000012 | 98111O0001 | 9811100001 (driver) | 1234567890',
    '+919811100001,invalid_phone': '9811100001/02',
  })('%s reads as %s', (cell, expected) => {
    const { phones, faults } = readPhones(cell);
    expect([...phones, ...faults.map(fault => fault.code)].join()).toBe(expected);
  });

  it('yields only numbers whose digits stand in the cell', () => {
    const piece = fc.constantFrom('98111', '00001', '+91', '0', '7', ' ', '-', '/', ',');
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 8 }), pieces => {
        const cell = pieces.join('');
        for (const phone of readPhones(cell).phones) {
          expect(cell.replace(/\D/g, '')).toContain(phone.slice(-10));
        }
      }),
    );
  });
});
