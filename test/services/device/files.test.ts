import { deviceFiles } from "@/services/device/files";
import {
  Directory,
  File,
  openHandles,
  storedFiles,
} from "@/test/services/device/mocks/expoFileSystem";
import { createCodedError, setPlatform } from "@/test/services/device/mocks/platform";

jest.mock("expo-file-system", () => require("@/test/services/device/mocks/expoFileSystem"));

const IOS_COPY_URI = "file:///app/tmp/app.wingtrace-Inbox/backup.json";
const ANDROID_ORIGINAL_URI = "content://documents/document/primary%3ADownload%2Fbackup.json";

function createExportFile() {
  return deviceFiles.createInPickedDirectory("export.json", "application/json");
}

function pickFile(uri: string, content = "{}") {
  storedFiles.set(uri, Buffer.from(content));
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });
  return deviceFiles.openPickedFile();
}

beforeEach(() => {
  jest.restoreAllMocks();
  storedFiles.clear();
  openHandles.clear();
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory("content://documents/tree/7"));
});

test("acceptance 11: the chunks reach one closed file in the picked directory", async () => {
  const createFile = jest.spyOn(Directory.prototype, "createFile");

  const file = await createExportFile();
  await file.write(Buffer.from('{"schemaVersion"'));
  await file.write(Buffer.from(":1}"));
  await file.close();

  expect(createFile).toHaveBeenCalledWith("export.json", "application/json");
  expect([...storedFiles.values()].map(String)).toEqual(['{"schemaVersion":1}']);
  expect(openHandles.size).toBe(0);
});

test("a created file reports its name, not the provider's identifier", async () => {
  expect((await createExportFile()).name).toBe("export.json");
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "%s is a cancellation",
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

    expect(await createExportFile()).toBeNull();
  }
);

test("any other picker error rejects", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError("ERR_PICKING_IN_PROGRESS"));

  await expect(createExportFile()).rejects.toThrow("ERR_PICKING_IN_PROGRESS");
});

test("a file that cannot be opened for writing is deleted", async () => {
  jest.spyOn(File.prototype, "open").mockImplementation(() => {
    throw new Error("Could not open file descriptor");
  });

  await expect(createExportFile()).rejects.toThrow("Could not open");
  expect(storedFiles.size).toBe(0);
});

test("discard closes and deletes the partial file", async () => {
  const file = await createExportFile();
  await file.write(Buffer.from("{"));
  await file.discard();

  expect(storedFiles.size).toBe(0);
  expect(openHandles.size).toBe(0);
});

test("a picked file is read from any offset", async () => {
  const file = await pickFile(ANDROID_ORIGINAL_URI, "12345");
  const chunks = [await file.read(3, 3), await file.read(0, 3), await file.read(5, 3)];

  expect(file).toMatchObject({ name: "backup.json", sizeBytes: 5 });
  expect(chunks.map(String)).toEqual(["45", "123", ""]);
});

test("a canceled file picker returns null", async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await deviceFiles.openPickedFile()).toBeNull();
});

test("closing a picked file deletes the copy that iOS made", async () => {
  setPlatform("ios");
  await (await pickFile(IOS_COPY_URI)).close();

  expect(storedFiles.size).toBe(0);
});

test("closing a picked file keeps the original on Android", async () => {
  setPlatform("android");
  await (await pickFile(ANDROID_ORIGINAL_URI)).close();

  expect([...storedFiles.keys()]).toEqual([ANDROID_ORIGINAL_URI]);
});

test("deleteTemporaryFiles deletes share images and picked copies only", async () => {
  setPlatform("ios");
  const otherUris = ["file:///app/Documents/SQLite/wingtrace.db", "file:///app/tmp/system/a"];
  for (const uri of [...otherUris, IOS_COPY_URI, "file:///app/Library/Caches/share/a.png"]) {
    storedFiles.set(uri, Buffer.alloc(1));
  }

  await deviceFiles.deleteTemporaryFiles();

  expect([...storedFiles.keys()]).toEqual(otherUris);
});
