import { FakeFileSharer } from '../../fakes/FakeFileSharer';

/** Downloads the file in place of the share sheet. */
export class BrowserFileSharer extends FakeFileSharer {
  override async shareFile(path: string, mimeType: string): Promise<void> {
    await super.shareFile(path, mimeType);
    const { name, bytes } = this.sharedFiles[this.sharedFiles.length - 1];
    const content = Uint8Array.from(bytes, character =>
      character.charCodeAt(0),
    );
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
