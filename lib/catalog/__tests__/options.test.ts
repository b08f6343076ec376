import { buildMenuItem, DRINK_OPTIONS } from '@/testing/fixtures/catalog';

import { checkLine } from '../cartLines';
import { resolveOptions } from '../options';

const latte = buildMenuItem({ options: DRINK_OPTIONS });

describe('resolveOptions', () => {
  it('gives omitted groups their defaults', () => {
    expect(resolveOptions(latte).options).toEqual({
      temperature: 'hot',
      size: 'regular',
      shot: '0',
    });
  });

  it('adds the prices of the choices', () => {
    expect(resolveOptions(latte, { size: 'large', shot: '1' }).unitPrice).toBe(6000);
  });

  it('drops a group whose condition is not met', () => {
    expect(resolveOptions(latte, { ice: 'less' }).options).not.toHaveProperty('ice');
  });

  it('leaves a count of zero out of the description', () => {
    expect(resolveOptions(latte, { temperature: 'iced' }).description).toBe(
      'ICE · 레귤러 · 얼음 보통',
    );
  });

  it('shows the image of a choice that has one', () => {
    expect(resolveOptions(latte, { temperature: 'iced' }).imageUrl).toBe('/media/latte-iced.webp');
  });
});

describe('checkLine', () => {
  const line = { menuItemId: latte.id, options: { size: 'large' }, quantity: 1 };

  it('accepts a line that the store can make', () => {
    expect(checkLine(line, [latte], []).problem).toBeNull();
  });

  it('reports a sold-out item', () => {
    expect(checkLine(line, [latte], [latte.id]).problem).toBe('soldOut');
  });

  it('reports an item that left the menu', () => {
    expect(checkLine(line, [], []).problem).toBe('discontinued');
  });

  it('reports a choice that is no longer offered', () => {
    expect(checkLine({ ...line, options: { size: 'max' } }, [latte], []).problem).toBe(
      'optionsChanged',
    );
  });
});
