import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import {
  PBXFileReference,
  PBXGroup,
  PBXNativeTarget,
  PBXVariantGroup,
  XcodeProject,
} from '@bacons/xcode';
import { LANGUAGES } from '@taktline/core';
import { parse } from 'plist';
import {
  findNativeFiles,
  FONT_FILE_NAMES,
  MOBILE_DIRECTORY,
  readProjectFile,
  URL_SCHEME,
} from './projectFiles';

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === name,
  );
  assert.ok(PBXNativeTarget.is(target), `target ${name} is missing`);
  return target;
}

/** A variant group holds one file per language. */
function getReferencePaths(reference: unknown): string[] {
  if (PBXVariantGroup.is(reference)) {
    const groupPath =
      reference.getReferrers().find(PBXGroup.is)?.props.path ?? '';
    return reference.props.children.map(({ props }) =>
      join(MOBILE_DIRECTORY, 'ios', groupPath, props.path ?? ''),
    );
  }
  assert.ok(
    PBXFileReference.is(reference),
    'a build file has no file reference',
  );
  return [reference.getRealPath()];
}

/** Returns the absolute paths of the target's sources and resources. */
function getInputPaths(target: PBXNativeTarget): string[] {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .flatMap(({ props }) => props.fileRef ?? [])
    .flatMap(getReferencePaths);
}

/** Parses the property list that a build setting of the Release configuration names. */
function readPropertyList(
  target: PBXNativeTarget,
  setting: 'CODE_SIGN_ENTITLEMENTS' | 'INFOPLIST_FILE',
) {
  const path = target.getDefaultConfiguration().props.buildSettings[setting];
  return parse(readProjectFile(`ios/${path}`)) as Record<string, unknown>;
}

function checkTargetInputs(target: PBXNativeTarget): void {
  const { name } = target.props;
  const inputPaths = getInputPaths(target);
  assert.deepEqual(
    inputPaths.filter(path => !existsSync(path)),
    [],
  );
  const expectedPaths = findNativeFiles(
    new RegExp(
      `^ios/(Shared|${name})/.*\\.(mm|storyboard|strings|swift|xcassets|xcprivacy)$`,
    ),
  );
  assert.deepEqual(
    expectedPaths.filter(
      path => !inputPaths.includes(join(MOBILE_DIRECTORY, path)),
    ),
    [],
  );

  const appGroup = readProjectFile(
    'ios/Shared/WidgetTimelineStore.swift',
  ).match(/appGroup = "(.+)"/)?.[1];
  assert.deepEqual(
    readPropertyList(target, 'CODE_SIGN_ENTITLEMENTS')[
      'com.apple.security.application-groups'
    ],
    [appGroup],
  );
}

function checkAppInfo(appTarget: PBXNativeTarget): void {
  const info = readPropertyList(appTarget, 'INFOPLIST_FILE');
  assert.deepEqual(info.UIAppFonts, FONT_FILE_NAMES);
  assert.deepEqual(
    getInputPaths(appTarget)
      .filter(path => path.endsWith('.otf'))
      .map(path => basename(path)),
    FONT_FILE_NAMES,
  );
  assert.deepEqual(info.CFBundleURLTypes, [
    { CFBundleURLName: 'app.taktline', CFBundleURLSchemes: [URL_SCHEME] },
  ]);
  assert.equal(
    info.NSAppTransportSecurity,
    undefined,
    'Info.plist allows cleartext traffic in Release',
  );
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest ?? null),
    /"UISceneDelegateClassName":"\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate"/,
    'Info.plist does not name SceneDelegate in UIApplicationSceneManifest',
  );
  const usageKey = 'NSLocationWhenInUseUsageDescription';
  assert.ok(info[usageKey], `Info.plist lacks ${usageKey}`);
  for (const language of LANGUAGES) {
    assert.match(
      readProjectFile(`ios/Taktline/${language}.lproj/InfoPlist.strings`),
      new RegExp(`^"${usageKey}" = ".+";$`, 'm'),
    );
  }
}

function checkWidgetEmbedding(
  appTarget: PBXNativeTarget,
  widgetTarget: PBXNativeTarget,
): void {
  assert.equal(
    widgetTarget.props.productType,
    'com.apple.product-type.app-extension',
  );
  assert.deepEqual(
    readPropertyList(widgetTarget, 'INFOPLIST_FILE').NSExtension,
    { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  );
  assert.ok(
    appTarget.props.dependencies.some(
      ({ props }) => props.target === widgetTarget,
    ),
    'the app target does not depend on the widget target',
  );
  assert.ok(
    appTarget.props.buildPhases
      .flatMap(phase => phase.props.files)
      .some(
        ({ props }) => props.fileRef === widgetTarget.props.productReference,
      ),
    'the app target does not embed the widget extension',
  );
}

export function checkIosProject(): string {
  const project = XcodeProject.open(
    join(MOBILE_DIRECTORY, 'ios/Taktline.xcodeproj/project.pbxproj'),
  );
  const appTarget = findTarget(project, 'Taktline');
  const widgetTarget = findTarget(project, 'TaktlineWidget');
  [appTarget, widgetTarget].forEach(checkTargetInputs);
  checkAppInfo(appTarget);
  checkWidgetEmbedding(appTarget, widgetTarget);
  return 'scene delegate, widget target, App Group, fonts, usage strings, URL scheme, privacy manifests';
}
