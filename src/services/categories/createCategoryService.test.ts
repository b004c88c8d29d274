import { ZodError } from 'zod';
import { buildCategory, buildTask } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { categoryTable, taskTable } from '../../db/tables/taskTables';
import { UNCATEGORISED } from '../../models/taskList';
import { DuplicateCategoryError } from './categoryWrites';

describe('category names', () => {
  it('refuses a name that differs only in case and outer spaces', async () => {
    const { categories } = await createTestApp();
    await categories.createCategory({ name: 'Work' });
    await expect(categories.createCategory({ name: ' work ' })).rejects.toThrow(
      DuplicateCategoryError,
    );
  });

  it('refuses a rename to another category’s name', async () => {
    const { categories } = await createTestApp();
    await categories.createCategory({ name: 'Work' });
    const id = await categories.createCategory({ name: 'Home' });
    await expect(categories.updateCategory(id, { name: 'WORK', color: '#4C7FC0' })).rejects.toThrow(
      DuplicateCategoryError,
    );
  });

  it('allows a change of case in a category’s own name', async () => {
    const { categories } = await createTestApp();
    const id = await categories.createCategory({ name: 'work' });
    await categories.updateCategory(id, { name: 'Work', color: '#2F9E6B' });
    expect(await categories.listCategories()).toMatchObject([{ name: 'Work', color: '#2F9E6B' }]);
  });

  it('rejects a name over 40 characters', async () => {
    const { categories } = await createTestApp();
    await expect(categories.createCategory({ name: 'x'.repeat(41) })).rejects.toThrow(ZodError);
  });

  it('lists categories in order of creation, each with its own colour', async () => {
    const { categories } = await createTestApp();
    await categories.createCategory({ name: 'Work' });
    await categories.createCategory({ name: '2027' });
    expect(await categories.listCategories()).toMatchObject([
      { name: 'Work', color: '#4C7FC0' },
      { name: '2027', color: '#2F9E6B' },
    ]);
  });
});

describe('two categories with one name', () => {
  async function createAppWithDuplicates() {
    const app = await createTestApp();
    const [first, second] = [buildCategory(), buildCategory({ name: 'work', sortOrder: 1 })];
    await app.insert(categoryTable, [first, second]);
    await app.insert(taskTable, [
      buildTask({ categoryId: first.id }),
      buildTask({ categoryId: second.id }),
    ]);
    return { ...app, id: first.id };
  }

  it('are shown as one', async () => {
    const { categories } = await createAppWithDuplicates();
    expect(await categories.listSummaries()).toMatchObject([{ name: 'Work', openTaskCount: 2 }]);
  });

  it('are renamed together', async () => {
    const { categories, id } = await createAppWithDuplicates();
    await categories.updateCategory(id, { name: 'Office', color: '#4C7FC0' });
    expect(await categories.listSummaries()).toMatchObject([{ name: 'Office', openTaskCount: 2 }]);
  });

  it('are deleted together, which leaves their tasks uncategorised', async () => {
    const { categories, tasks, id } = await createAppWithDuplicates();
    await categories.deleteCategory(id);
    expect(await categories.listCategories()).toEqual([]);
    expect((await tasks.listTasks({ categoryId: UNCATEGORISED }, null)).items).toHaveLength(2);
  });
});
