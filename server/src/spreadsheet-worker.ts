import { writeWorkbook, type Worksheet } from './documents/workbook';

// The child process that documents/spreadsheet.ts forks. It exits when the parent disconnects.
process.on('message', async (worksheets: Worksheet[]) => {
    process.send?.(await writeWorkbook(worksheets));
});
