import { buildNotice } from '@/testing/fixtures/account';

import { parseClockTime } from '../clockTime';
import { parseCoordinate, parsePastedPoint } from '../coordinates';
import { createNoticeRequest, createNoticeValues } from '../noticeValues';

describe('parseClockTime', () => {
  test.each([
    ['7', '07:00'],
    ['22', '22:00'],
    ['730', '07:30'],
    ['0730', '07:30'],
    [' 7 : 30 ', '07:30'],
    ['２２：３０', '22:30'],
    ['2400', '00:00'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseClockTime(text)).toBe(expected);
  });

  test.each(['', '25', '2430', '0760', '7:3', '오전'])('refuses %j', (text) => {
    expect(parseClockTime(text)).toBeNull();
  });
});

describe('coordinates', () => {
  test.each([' 37.5 ', '37,5', '３７．５'])('%j is latitude 37.5', (text) => {
    expect(parseCoordinate(text, 'lat')).toBe(37.5);
  });

  test.each(['', '127.05', 'north'])('%j is not a latitude in Korea', (text) => {
    expect(parseCoordinate(text, 'lat')).toBeNull();
  });

  test('a pair copied from a map app is a point', () => {
    expect(parsePastedPoint('(37.5447, 127.0557)')).toEqual({ lat: 37.5447, lng: 127.0557 });
  });
});

describe("a notice's publication time", () => {
  const notice = buildNotice({ publishedAt: '2027-01-09T16:30:45Z' });
  const values = createNoticeValues(notice);

  test('is shown in Seoul time', () => {
    expect(values).toMatchObject({ publicationDate: '2027-01-10', publicationTime: '01:30' });
  });

  test('is not sent while it is unchanged', () => {
    expect(createNoticeRequest(values, notice).publishedAt).toBeUndefined();
  });

  test('becomes the current time once it is switched off', () => {
    const request = createNoticeRequest({ ...values, hasPublicationTime: false }, notice);
    expect(request.publishedAt).toBe(new Date().toISOString());
  });
});
