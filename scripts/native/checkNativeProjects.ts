import { findAndroidErrors } from './findAndroidErrors';
import { findSpecErrors } from './findSpecErrors';
import { findSyntaxErrors } from './findSyntaxErrors';
import { findXcodeErrors } from './findXcodeErrors';
import { ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORIES, listFiles } from './projectFiles';

/** Checks what can be checked without a phone SDK. It compiles nothing. */
async function checkNativeProjects(): Promise<void> {
  const swiftPaths = IOS_SOURCE_DIRECTORIES.flatMap((directory) =>
    listFiles(directory, /\.swift$/),
  );
  const kotlinPaths = listFiles(ANDROID_SOURCE_DIRECTORY, /\.kt$/);
  const errors = [
    ...(await findSyntaxErrors('swift', swiftPaths)),
    ...(await findSyntaxErrors('kotlin', kotlinPaths)),
    ...findXcodeErrors(),
    ...findAndroidErrors(),
    ...findSpecErrors(),
  ];

  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(`Checked ${swiftPaths.length} Swift and ${kotlinPaths.length} Kotlin files`);
  }
}

void checkNativeProjects();
